import {useFormContext} from 'react-hook-form';

/** Rearranges one of the form's lists, and returns its new length. */
export function useRearrange(): (list: string, change: (items: unknown[]) => unknown) => number {
  const {getValues, setValue} = useFormContext();
  return (list, change) => {
    const items = [...(getValues(list) as unknown[])];
    change(items);
    setValue(list, items, {shouldDirty: true});
    return items.length;
  };
}
