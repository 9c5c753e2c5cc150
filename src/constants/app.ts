/** The product name is not translated. */
export const APP_NAME = "Errand";
