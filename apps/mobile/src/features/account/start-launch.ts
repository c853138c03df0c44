import { finishIdentityPopup } from '@/platform/identity-popup';
import { launchAccount } from '@/store';

// The entry runs this ahead of the router, so that the database opens while the router is being built.
if (!finishIdentityPopup()) void launchAccount();
