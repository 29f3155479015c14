import { wordSet } from '@/src/utils/wordSet';

// Folded, and without dots or spaces.

/** Forms that are no part of a name wherever they stand: French ones often come first. */
export const PLAIN_FORMS = wordSet(`
  gmbh mbh gesmbh ggmbh kgaa ohg gbr haftungsbeschrankt sarl sas sasu eurl eirl snc scop selarl selas sprl bvba
  ltd ltee plc llc llp`);

/** Forms that can also begin a name, as in "Co-op" and "AG Jeans". */
export const TRAILING_FORMS = wordSet(`
  ag kg ug og se eg ek ekfm ekfr ev co cie sa sci srl bv nv inc incorporated corp corporation limited pty pte`);
