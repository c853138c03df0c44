import { maybeCompleteAuthSession } from 'expo-web-browser';

/** True in the popup that Apple or Google sends back to, which hands its result to the tab that opened it. */
export const finishIdentityPopup = (): boolean =>
  window.opener !== null && maybeCompleteAuthSession().type === 'success';
