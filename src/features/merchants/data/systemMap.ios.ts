export const MAP_SEARCH = 'maps://?q=';
