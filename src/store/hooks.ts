import { useDispatch, useSelector } from 'react-redux';
import type { AppStore } from './openStore';
import type { AppState } from './rootReducer';

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
