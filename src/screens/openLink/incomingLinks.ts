import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { linkOpened, linkReceived, selectIncomingLink } from '../../store/inputs/incomingLinkSlice';
import { useDependencies } from '../shared/DependenciesContext';
import { useAppNavigation } from '../shared/useAppNavigation';

/** Must be called above the hydration check, because a link can arrive before hydration ends. */
export function useLinkSubscription(): void {
  const dispatch = useAppDispatch();
  const { subscribeToLinks } = useDependencies();
  useEffect(
    () => subscribeToLinks(link => dispatch(linkReceived(link))),
    [dispatch, subscribeToLinks],
  );
}

/** Shows each link that `useLinkSubscription` receives. */
export function useOpenIncomingLink(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const link = useAppSelector(selectIncomingLink);
  useEffect(() => {
    if (link !== null) {
      navigation.push('OpenLink', { link });
      dispatch(linkOpened());
    }
  }, [dispatch, navigation, link]);
}
