import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/types/graphics";

/** Returns a view's size, null until it is known, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen that is covered by another one can report a size of zero.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}
