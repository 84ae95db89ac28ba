import { useDispatch, useSelector } from 'react-redux';

import type { RootState, SetfolkStore } from './store';

export const useAppDispatch = useDispatch.withTypes<SetfolkStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
