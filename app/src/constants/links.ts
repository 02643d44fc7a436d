export const APP_LINK_PREFIX = "waidkreis://";
