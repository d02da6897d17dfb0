import { getText, listItems, pressButton } from '../support/actions';
import { defineScreen } from './support/defineScreen';

const getEmailInput = ({ page, t }) =>
  page.getByRole('textbox', { name: t('auth:email.label') });
const getCodeInput = ({ page, t }) => page.getByLabel(t('auth:verify.digit'));
const getAddress = ({ account }) =>
  `lin.wei.${account.user.id.slice(0, 8)}@example.com`;
const enterAddress = context =>
  getEmailInput(context).fill(getAddress(context));
const sendCode = ({ page, t }) => pressButton(page, t('auth:signIn.submit'));
const selectPhone = ({ page, t }) =>
  page.getByRole('radio', { name: t('auth:phone.tab') }).click();

defineScreen('sign-in', {
  isSignedOut: true,
  getContent: ({ page }) => page.getByRole('radiogroup'),
});

defineScreen('sign-in-phone', {
  isSignedOut: true,
  navigate: async context => {
    await selectPhone(context);
    await context.page
      .getByRole('textbox', { name: context.t('auth:phone.label') })
      .fill('1380013');
  },
  open: sendCode,
  getContent: ({ page, t }) => getText(page, t('auth:phone.invalid')),
});

defineScreen('sign-in-regions', {
  isSignedOut: true,
  navigate: selectPhone,
  open: ({ page, t }) =>
    page.getByLabel(t('auth:phone.region', { callingCode: '+86' })).click(),
  getContent: ({ page, t }) => getText(page, t('auth:phone.regionNames.HK')),
});

defineScreen('verify-code', {
  isSignedOut: true,
  navigate: enterAddress,
  open: sendCode,
  getContent: getCodeInput,
  requestPath: /^\/auth\/code$/,
});

defineScreen('verify-code-refused', {
  isSignedOut: true,
  navigate: async context => {
    await enterAddress(context);
    await sendCode(context);
    await getCodeInput(context).first().waitFor();
  },
  open: async context => {
    const [mail] = await listItems(context.control, '/dev/mail', {
      recipient: getAddress(context),
    });
    await getCodeInput(context)
      .first()
      .fill(mail.code === '482913' ? '482914' : '482913');
  },
  getContent: ({ page, t }) => getText(page, t('auth:errors.invalid_code')),
  requestPath: /^\/auth\/verify$/,
});
