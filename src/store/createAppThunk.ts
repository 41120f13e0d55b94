import {
  createAsyncThunk,
  type AsyncThunk,
  type AsyncThunkPayloadCreator,
} from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from './createStore';
import { convertToFailure, type Failure } from './failure';
import type { StoreContext } from './StoreContext';

interface ThunkConfig {
  state: RootState;
  extra: StoreContext;
  rejectValue: Failure;
}

/** Creates an asynchronous action whose `unwrap()` throws a `Failure`. */
export function createAppThunk<Result, Argument = void>(
  typePrefix: string,
  run: (
    context: StoreContext,
    argument: Argument,
    store: { dispatch: AppDispatch; getState: () => RootState },
  ) => Promise<Result>,
): AsyncThunk<Result, Argument, ThunkConfig> {
  return createAsyncThunk<Result, Argument, ThunkConfig>(
    typePrefix,
    (argument, thunkApi) =>
      run(thunkApi.extra, argument, thunkApi).catch(error =>
        thunkApi.rejectWithValue(
          convertToFailure(error, thunkApi.extra.services.crashReporter),
        ),
      ) as ReturnType<AsyncThunkPayloadCreator<Result, Argument, ThunkConfig>>,
  );
}
