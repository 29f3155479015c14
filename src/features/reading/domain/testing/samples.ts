import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { MAILS } from './mails';
import { ORDER_PAGES } from './orderPages';
import { TILLS } from './tills';
import { UNUSUAL } from './unusual';

export const SAMPLES = [...GERMAN, ...FRENCH, ...ENGLISH, ...UNUSUAL, ...MAILS, ...ORDER_PAGES, ...TILLS];
