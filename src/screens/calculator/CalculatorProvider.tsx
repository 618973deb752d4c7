import { useFormik } from 'formik';
import {
  createContext,
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppSelector } from '../../store/hooks';
import { selectCalculatorState } from '../../store/inputs/calculatorSlice';
import type { FormulaId } from '../../types/calculator';
import type { Solution } from '../../types/formula';
import { formSchema } from '../../utils/formulas/form/formSchema';
import {
  createEmptyForm,
  createExampleInputs,
  createFormValues,
  solveForm,
  type FormValues,
} from '../../utils/formulas/form/formValues';

interface Calculator {
  form: FormValues;
  /** Messages by variable ID. */
  errors?: Record<string, string | undefined>;
  /** Null while a field is empty or invalid. */
  solution: Solution | null;
  updateForm(update: (form: FormValues) => FormValues): void;
  selectFormula(formulaId: FormulaId): void;
}

const CalculatorContext = createContext<Calculator | null>(null);

/** Holds the form above the screen's layout, so that a keystroke does not re-render the history. */
export function CalculatorProvider({ children }: { children: ReactNode }): ReactElement {
  const { loadedInputs, loadCount } = useAppSelector(selectCalculatorState);
  const [initialValues] = useState(() => createFormValues(loadedInputs));
  // Results are live, so the form is never submitted.
  const formik = useFormik({ initialValues, validationSchema: formSchema, onSubmit: () => {} });
  const form = formik.values;
  const errors = formik.errors.texts;
  /** What was typed for the formulas that are not selected. */
  const inactiveForms = useRef<Partial<Record<FormulaId, FormValues>>>({});

  const updateForm = useLatestCallback<Calculator['updateForm']>(update => {
    formik.setValues(update(form));
  });

  function replaceForm(nextForm: FormValues): void {
    inactiveForms.current[form.formulaId] = form;
    formik.setValues(nextForm);
  }

  const selectFormula = useLatestCallback((formulaId: FormulaId) => {
    if (formulaId !== form.formulaId) {
      replaceForm(
        inactiveForms.current[formulaId] ?? createEmptyForm(createExampleInputs(formulaId)),
      );
    }
  });

  const showLoadedInputs = useEffectEvent(() => replaceForm(createFormValues(loadedInputs)));
  useLayoutEffect(() => showLoadedInputs(), [loadCount]);

  const solution = useMemo(() => solveForm(form), [form]);
  const calculator = useMemo(
    () => ({ form, errors, solution, updateForm, selectFormula }),
    [form, errors, solution, updateForm, selectFormula],
  );
  return <CalculatorContext value={calculator}>{children}</CalculatorContext>;
}

export function useCalculator(): Calculator {
  const calculator = useContext(CalculatorContext);
  if (calculator === null) {
    throw new Error('useCalculator requires a CalculatorProvider ancestor');
  }
  return calculator;
}
