export const intakeScreens = [];
