import { useRef, type RefCallback } from 'react';
import type { ScrollView, View } from 'react-native';

import { space } from '@/src/infrastructure/theme/tokens';

/** Lets a form scroll to its fields by name. Give it to the FormLayout, and `of(name)` to a View around each. */
export interface FieldAnchors<Name> {
  scroller: RefCallback<Pick<ScrollView, 'scrollTo'>>;
  content: RefCallback<View>;
  of: (name: Name) => RefCallback<View>;
  scrollTo: (name: Name) => void;
}

export function useFieldAnchors<Name>(): FieldAnchors<Name> {
  const scroller = useRef<Pick<ScrollView, 'scrollTo'>>(null);
  const content = useRef<View>(null);
  const fields = useRef(new Map<Name, View | null>());
  return {
    scroller: (view) => void (scroller.current = view),
    content: (view) => void (content.current = view),
    of: (name) => (view) => void fields.current.set(name, view),
    scrollTo(name) {
      if (!content.current) return;
      fields.current
        .get(name)
        ?.measureLayout(content.current, (_left, top) =>
          scroller.current?.scrollTo({ y: Math.max(0, top - space.sm) }),
        );
    },
  };
}
