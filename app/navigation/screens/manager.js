export const managerScreens = [];
