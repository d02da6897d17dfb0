import path from 'node:path';

import { getText, openTab, pressButton } from '../support/actions';
import { defineScreen } from './support/defineScreen';

const IMAGE_PATH = path.join(__dirname, '../../assets/icon.png');

const openProfile = ({ page, t }) =>
  openTab(page, t('navigation:tabs.Profile'));

/** Returns the step that presses the row whose label starts with the text of `key`. */
const createRowPress =
  key =>
  ({ page, t }) =>
    pressButton(page, new RegExp(`^${t(key)}`));
const createTextLocator =
  key =>
  ({ page, t }) =>
    getText(page, t(key));

const createProfilePath = key => async context => {
  await openProfile(context);
  await createRowPress(key)(context);
};

async function writeFeedback(context) {
  const { page, t } = context;
  await createProfilePath('account:feedback.title')(context);
  await page
    .getByLabel(t('account:feedback.text.label'))
    .fill('希望监控列表支持按支行分组，贷后检查时可以分别导出。');
}

defineScreen('profile', {
  prepare: ({ api }) => api.patch('/me', { data: { displayName: '林薇' } }),
  open: openProfile,
  getContent: ({ page }) => getText(page, '林薇'),
  empty: { getContent: createTextLocator('account:notSet') },
  contentHeight: 1100,
});

defineScreen('profile-language', {
  navigate: openProfile,
  open: createRowPress('account:language.title'),
  getContent: ({ page }) => page.getByRole('radio'),
});

defineScreen('profile-sign-out', {
  navigate: openProfile,
  open: createRowPress('account:signOut.action'),
  getContent: createTextLocator('account:signOut.title'),
});

defineScreen('edit-account', {
  navigate: openProfile,
  open: createRowPress('account:displayName.label'),
  getContent: createTextLocator('account:edit.title'),
});

defineScreen('edit-account-saved', {
  navigate: async context => {
    await createProfilePath('account:displayName.label')(context);
    await context.page
      .getByRole('textbox', { name: context.t('account:displayName.label') })
      .fill('Lin Wei');
  },
  open: ({ page, t }) => pressButton(page, t('actions.save')),
  getContent: createTextLocator('account:edit.saved'),
  requestPath: /^\/me$/,
});

defineScreen('notification-settings', {
  navigate: openProfile,
  open: createRowPress('account:notifications.title'),
  getContent: ({ page }) => page.getByRole('switch'),
  requestPath: /^\/me\/notification-settings$/,
});

defineScreen('notification-settings-group', {
  prepare: ({ api }) =>
    api.patch('/me/notification-settings', {
      data: { notifyPrefs: { litigation: false, court_notices: false } },
    }),
  navigate: createProfilePath('account:notifications.title'),
  open: createRowPress('companies:tabs.risk'),
  getContent: createTextLocator('account:notifications.highSeverity'),
  empty: {
    open: ({ page, t }) =>
      page.getByPlaceholder(t('account:notifications.search')).fill('weather'),
    getContent: createTextLocator('account:notifications.noMatch.title'),
  },
});

defineScreen('feedback', {
  navigate: writeFeedback,
  open: async context => {
    const [chooser] = await Promise.all([
      context.page.waitForEvent('filechooser'),
      createRowPress('account:feedback.screenshot.add')(context),
    ]);
    await chooser.setFiles(IMAGE_PATH);
  },
  getContent: createTextLocator('account:feedback.screenshot.attached'),
  empty: {
    navigate: createProfilePath('account:feedback.title'),
    open: createRowPress('account:feedback.send'),
    getContent: createTextLocator('account:feedback.text.required'),
  },
});

defineScreen('feedback-sent', {
  navigate: writeFeedback,
  open: createRowPress('account:feedback.send'),
  getContent: createTextLocator('account:feedback.sent.title'),
  requestPath: /^\/feedback$/,
});

defineScreen('delete-account', {
  navigate: openProfile,
  open: createRowPress('account:deletion.title'),
  getContent: createTextLocator('account:deletion.warning.title'),
});

defineScreen('delete-account-confirmation', {
  navigate: createProfilePath('account:deletion.title'),
  open: createRowPress('account:deletion.action'),
  getContent: createTextLocator('account:deletion.confirm.title'),
});
