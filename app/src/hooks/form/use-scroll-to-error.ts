import { createContext, use, useEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

/** The views of a form's fields that currently show a validation error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface ErrorScrolling {
  invalidFields: Set<View>;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Belongs on the scroll view's only child. */
  contentRef: RefObject<View | null>;
}

function measureTop(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the first invalid field after each submit. react-hook-form's focus reaches only text inputs. */
export function useScrollToError(submitCount: number): ErrorScrolling {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    const measurements = [...invalidFields].map((field) => measureTop(field, content));
    void Promise.all(measurements).then((tops) => scrollRef.current?.scrollTo({ y: Math.min(...tops) }));
  }, [invalidFields, submitCount]);

  return { invalidFields, scrollRef, contentRef };
}

/** Returns the ref for a field's view, which is listed in `InvalidFieldsContext` while `isInvalid` is true. */
export function useFieldViewRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view || !invalidFields) return;
    invalidFields.add(view);
    return () => void invalidFields.delete(view);
  }, [invalidFields, isInvalid]);

  return viewRef;
}
