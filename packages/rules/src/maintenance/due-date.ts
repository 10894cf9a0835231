import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day that the due month lacks becomes its last day: 31 January + 1 month is 28 February. */
export function dueDate(lastDoneAt: string, intervalMonths: number): string {
  return lightFormat(addMonths(parseISO(lastDoneAt), intervalMonths), 'yyyy-MM-dd');
}
