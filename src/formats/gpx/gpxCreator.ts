/** The `creator` attribute of the files that this app exports. */
export const GPX_CREATOR = 'Lapwright';
