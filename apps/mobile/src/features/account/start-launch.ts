import { Platform } from 'react-native';
import { finishIdentityPopup } from '@/platform/identity-popup';
import { claimThisDevice, launchAccount } from '@/store';

/** Starts to open the account ahead of the router, so that the database opens while the router is being built. */
export function startLaunch(startRouter: () => void): void {
  if (finishIdentityPopup()) return startRouter();
  void launchAccount();
  // A phone expects its app to be registered at once.
  if (Platform.OS !== 'web') return startRouter();
  // SQLite's worker is made once the claim is answered, which would otherwise queue behind the router's long first tasks.
  void claimThisDevice().then(() => setTimeout(startRouter));
}
