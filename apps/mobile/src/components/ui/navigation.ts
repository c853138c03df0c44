import { router, type Href } from 'expo-router';

/** A page opened by its address has nothing behind it, so Back leads to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Goes to a tab from any depth, leaving no pushed screen under it. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
