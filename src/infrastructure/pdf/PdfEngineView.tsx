'use dom';

import '@/generated/reading/pdfjsInPage';

import type { DOMProps } from 'expo/dom';
import { useEffect } from 'react';

import type { PdfExchange } from './pdfMessages';
import { servePdfRequests } from './servePdfRequests';

let isServing = false;

/** Runs pdf.js in a web view, since Hermes has neither a canvas nor WebAssembly. */
export default function PdfEngineView({ exchange }: { exchange: PdfExchange; dom?: DOMProps }): null {
  useEffect(() => {
    // The bridge makes `exchange` anew with every render, and each of them works for good.
    if (!isServing) void servePdfRequests(exchange);
    isServing = true;
  }, [exchange]);
  return null;
}
