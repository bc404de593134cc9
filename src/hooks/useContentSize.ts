import { createContext, useContext } from 'react';

const MIN_REGULAR_HEIGHT = 700;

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

/** True on a small phone, where controls shrink to leave room for the content. */
export function useIsShortScreen(): boolean {
  return useContentSize().height < MIN_REGULAR_HEIGHT;
}
