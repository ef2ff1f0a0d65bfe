import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: yupResolver(schema), defaultValues });
}
