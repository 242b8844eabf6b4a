import {useAccount, useDerived} from './services';

export {useLocationActions} from './useLocationActions';

export function useUnsentLocations(): {id: string; sent: boolean}[] {
  return useDerived(useAccount().locations).map(({id, server}) => ({id, sent: server === 'has'}));
}
