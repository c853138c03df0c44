export interface NotifierItem {
  /** Scheduling an id again replaces its item. */
  id: string;
  title: string;
  body?: string;
  /** Shown at once without it. */
  atMs?: number;
  /** Left out while the app is on screen, where it has cues of its own. */
  onlyWhenAway?: boolean;
}

/** Local notifications. Without permission, scheduling shows nothing and breaks nothing. */
export interface Notifier {
  requestPermission(): Promise<boolean>;
  schedule(item: NotifierItem): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
