export const receivingScreens = [];
