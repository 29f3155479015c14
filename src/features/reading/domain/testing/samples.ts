import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { UNUSUAL } from './unusual';

export const SAMPLES = [...GERMAN, ...FRENCH, ...ENGLISH, ...UNUSUAL];
