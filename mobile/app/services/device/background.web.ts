// A closed page runs nothing.
export const defineBackgroundTask = (): void => undefined;

export const setBackgroundTask = async (): Promise<void> => undefined;
