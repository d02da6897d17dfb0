import { StackActions } from '@react-navigation/native';

/** Maps a push's `data.type` to a function from its data to a navigation action. */
const ACTION_CREATORS = {
  alert: ({ creditCode, tab, dimension, itemId }) =>
    StackActions.push('CompanyProfile', { creditCode, tab, dimension, itemId }),
  referral: ({ referralId }) =>
    StackActions.push('ReferralDetail', { referralId }),
  live: ({ liveSessionId }) =>
    StackActions.push('LiveSession', { liveSessionId }),
  report: ({ reportId }) => StackActions.push('ReportDetail', { reportId }),
};

/** Returns undefined for a type that this version of the app does not have. */
export const createPushAction = data => ACTION_CREATORS[data?.type]?.(data);
