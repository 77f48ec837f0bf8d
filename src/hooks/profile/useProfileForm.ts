import { zodResolver } from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  useFormContext,
  type FieldPathValue,
  type UseFormReturn,
} from 'react-hook-form';

import { createProfileFormSchema, type ProfileFormValues } from '@/logic/onboarding/profileForm';
import type { ProfileFields } from '@/logic/profile';

import { useToday } from '../useToday';

type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFields>;

/** Pass the result to a `FormProvider` above the profile fields. */
export function useProfileForm(defaultValues: ProfileFormValues): ProfileForm {
  const schema = createProfileFormSchema(useToday());
  return useForm({ resolver: zodResolver(schema), defaultValues, reValidateMode: 'onSubmit' });
}

export function useProfileFormContext(): ProfileForm {
  return useFormContext();
}

interface ProfileField<Value> {
  value: Value;
  errorMessage: string | undefined;
  onChange(value: Value): void;
}

/** A change clears the field's error, so a partly typed date or number is not reported as invalid. */
export function useProfileField<Name extends keyof ProfileFormValues>(
  name: Name,
): ProfileField<FieldPathValue<ProfileFormValues, Name>> {
  const { control, clearErrors } = useProfileFormContext();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    errorMessage: fieldState.error?.message,
    onChange(value) {
      field.onChange(value);
      clearErrors(name);
    },
  };
}
