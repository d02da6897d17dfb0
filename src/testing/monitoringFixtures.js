import { COMPANY_NAME, CREDIT_CODE } from './companyFixtures';

export function createAlert(id, overrides) {
  return {
    id,
    companyCode: CREDIT_CODE,
    companyName: COMPANY_NAME,
    dimension: 'litigation',
    dimensionLabel: { en: 'Litigation cases', zh: '法律诉讼' },
    severity: 'medium',
    changeType: 'added',
    removalReason: null,
    summary: { en: `Summary ${id}`, zh: `摘要 ${id}` },
    eventDate: '2025-02-20',
    isHistorical: false,
    changes: [],
    target: { tab: 'risk', dimension: 'litigation', itemId: `item-${id}` },
    occurredAt: '2025-03-04T12:00:00',
    read: false,
    ...overrides,
  };
}

export function createWatch({
  creditCode = CREDIT_CODE,
  name = COMPANY_NAME,
  unreadAlerts = [],
} = {}) {
  return {
    companyCode: creditCode,
    company: { creditCode, name, status: 'active', riskLevel: 'low' },
    createdAt: '2025-01-02T02:00:00Z',
    staleDimensions: [],
    missingDimensions: [],
    unread: unreadAlerts.length,
    latestUnreadAlert: unreadAlerts[0] ?? null,
  };
}

/** Returns the fake server's routes that list `watches` and `alerts`. */
export function createMonitoringRoutes({ watches = [], alerts = [] } = {}) {
  return {
    'GET /watches': { items: watches, limit: 100, registryUpdatedAt: null },
    'GET /alerts': { items: alerts, nextCursor: null },
    'GET /alerts/unread-count': {
      unread: alerts.filter(alert => !alert.read).length,
    },
  };
}
