export const mediaScreens = {};
