/** What a search in the system's map begins with. */
export const MAP_SEARCH = 'geo:0,0?q=';
