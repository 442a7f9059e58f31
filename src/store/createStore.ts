import {
  configureStore,
  createListenerMiddleware,
  type Action,
  type Store,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { api } from '@/data/api';
import type { ApiClient } from '@/data/client';
import type { KeyValueStorage } from '@/device/storage';

import { createPersistConfig } from './persistence';
import { reduceRootState, type RootState } from './reducer';

type ThunkAwareDispatch = ThunkDispatch<RootState, ApiClient, UnknownAction>;

/** Dispatching `addListener` returns the function that removes the listener. */
export type AppDispatch = ((
  action: Action<'listenerMiddleware/add'>,
) => UnsubscribeListener) &
  ThunkAwareDispatch;

export interface AppStore extends Omit<Store<RootState>, 'dispatch'> {
  dispatch: AppDispatch;
}

export interface StoreBundle {
  persistor: Persistor;
  /** Resolves once the persisted slices are in the store. */
  rehydration: Promise<void>;
  startListening: TypedStartListening<RootState, ThunkAwareDispatch>;
  store: AppStore;
}

export function createStore(
  storage: KeyValueStorage,
  client: ApiClient,
): StoreBundle {
  const listeners = createListenerMiddleware<RootState, ThunkAwareDispatch>();
  const store = configureStore({
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        // Both checks walk the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: client },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    reducer: persistReducer(createPersistConfig(storage), reduceRootState),
  });
  let onRehydrated: () => void;
  const rehydration = new Promise<void>((resolve) => {
    onRehydrated = resolve;
  });
  return {
    persistor: persistStore(store, null, () => onRehydrated()),
    rehydration,
    startListening: listeners.startListening,
    store: store as AppStore,
  };
}
