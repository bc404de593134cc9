import { createContext, useContext } from 'react';

export interface ContentSize {
  width: number;
  height: number;
}

export const ContentSizeContext = createContext<ContentSize>({
  width: 0,
  height: 0,
});

/** The size of the app's content, which on a tablet is narrower than the window. */
export function useContentSize(): ContentSize {
  return useContext(ContentSizeContext);
}
