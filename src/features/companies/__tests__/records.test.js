import {
  createDescription,
  createRecord,
} from '../../../testing/companyFixtures';
import { getStatusTone } from '../records';

test.each([
  ['high', { companyRole: 'unknown' }, 'high'],
  ['high', { companyRole: 'claimant' }, 'info'],
  ['high', { removedAt: '2026-11-02T04:00:00Z' }, 'info'],
  ['medium', { companyRole: 'respondent' }, 'medium'],
  ['medium', { companyRole: 'unknown' }, 'info'],
])(
  'the status of a %s-severity record with %j has the tone %s',
  (severity, fields, expected) => {
    const dimension = createDescription('litigation', 'Litigation', {
      severity,
    });
    expect(getStatusTone(dimension, createRecord('1', fields))).toBe(expected);
  },
);
