export const MAP_SEARCH = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'maps://?q=' : 'geo:0,0?q=';
