import { useStore } from 'zustand';
import type { RepeaterStoreState } from '../store/repeaterStore';
import type { SenderStoreState } from '../store/senderStore';
import { useRuntime } from './useRuntime';

export function useRepeaterState(): RepeaterStoreState {
  return useStore(useRuntime().repeater.store);
}

export function useSenderState(): SenderStoreState {
  return useStore(useRuntime().repeater.sender.store);
}
