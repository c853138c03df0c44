/** A phone's sign-in returns through the system, with no second copy of the app. */
export const finishIdentityPopup = (): boolean => false;
