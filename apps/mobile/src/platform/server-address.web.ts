export const DEFAULT_SERVER_URL: string = location.origin;
/** The page is served by its server. */
export const CAN_CHOOSE_SERVER: boolean = false;
