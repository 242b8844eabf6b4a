import {profileSchema, type ProfileChange} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {NameField, PhoneField} from '@/features/account/AccountFields';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {announce} from '@/device/screenReader';
import {useSession} from '@/features/account/useSession';
import {useAction} from '@/hooks/useAction';
import {LeaveGuard} from '@/modals/LeaveGuard';
import type {ScreenProps} from '@/navigation/routes';

const formSchema = profileSchema.omit({language: true});

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {user, updateProfile} = useSession();
  const [saved, setSaved] = useState(false);
  const {control, handleSubmit, setFocus, formState} = useForm({
    resolver: zodResolver(formSchema),
    // A newer profile from the server fills only the fields that the user has not touched.
    values: {displayName: user?.displayName ?? '', phone: user?.phone ?? ''},
    resetOptions: {keepDirtyValues: true},
  });
  const {dirtyFields} = formState;
  const save = useAction(async ({displayName, phone}: ProfileChange) => {
    // An untouched field may have been changed on another device.
    const change = {
      ...(dirtyFields.displayName && {displayName}),
      ...(dirtyFields.phone && {phone}),
    };
    if (Object.keys(change).length > 0) await updateProfile(change);
    announce(t('edit.saved'));
    setSaved(true);
  });
  const submit = (): void => void handleSubmit(change => save.run(change))();

  // Only after a render has lifted the guard.
  useEffect(() => {
    if (saved) navigation.popTo('Tabs', {screen: 'Profile'});
  }, [saved, navigation]);

  return (
    <Screen
      title={t('edit.title')}
      footer={
        <>
          <Problem of={save} />
          <Button label={t('common:save')} busy={save.busy} onPress={submit} />
        </>
      }
    >
      <NameField
        control={control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <PhoneField control={control} name="phone" returnKeyType="done" onSubmitEditing={submit} />
      <Text variant="hint" color="secondary">
        {t('edit.scope')}
      </Text>
      <LeaveGuard unsaved={formState.isDirty && !saved} />
    </Screen>
  );
}
