export const canDrawMap: boolean = true;
