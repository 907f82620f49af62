import {useState} from 'react';
import type * as z from 'zod';
import type {InputOf} from '../../../contract/endpoint.ts';
import {leaveApi, type LeavePreview} from '../../../contract/leave.ts';
import {skip, useRead} from '../../store/api';

type Draft = InputOf<typeof leaveApi.create>;

/** The cost of a complete draft. The last one stays until the next arrives. */
export function usePreview(
  schema: z.ZodType<Draft>,
  typed: Partial<Draft>,
): LeavePreview | undefined {
  const {data: draft} = schema.safeParse({
    ...typed,
    note: undefined,
    address: undefined,
  });
  const {data, loading} = useRead(leaveApi.preview, draft ?? skip);
  const [last, setLast] = useState(data);
  if (data && data !== last) {
    setLast(data);
  }
  return draft && (loading ? last : data);
}
