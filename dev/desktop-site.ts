/**
 * At this host name, the dev entry point starts the desktop site instead of the phone app. Browsers resolve it to the
 * loopback address and give it its own storage, so both can be open at once.
 */
export const DESKTOP_HOSTNAME = 'desktop.localhost';
