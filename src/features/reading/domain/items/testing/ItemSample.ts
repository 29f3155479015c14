/** A made-up receipt and its items in order, each as "name = price". The price is left out where none is printed. */
export type ItemSample = [name: string, text: string, items: string[]];
