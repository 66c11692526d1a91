/** A map on the web would need a third party's tiles. */
export const PinMap = (): null => null;
