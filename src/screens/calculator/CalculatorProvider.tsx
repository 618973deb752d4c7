import { useFormik, validateYupSchema, yupToFormErrors } from 'formik';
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
import { ValidationError } from 'yup';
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
import type { ProblemSetting } from '../../utils/formulas/solveFormula';

/** Changes with every keystroke. */
interface CalculatorValues {
  form: FormValues;
  /** Messages by variable ID. */
  errors?: Record<string, string | undefined>;
  /** Null while a field is empty or invalid. */
  solution: Solution | null;
}

/** Keeps its identity while the user types. */
interface CalculatorControls {
  setting: ProblemSetting;
  updateForm(update: (form: FormValues) => FormValues): void;
  selectFormula(formulaId: FormulaId): void;
}

const ValuesContext = createContext<CalculatorValues | null>(null);
const ControlsContext = createContext<CalculatorControls | null>(null);

/** Formik's own validation is asynchronous, which renders each keystroke a second time. */
function findErrors(form: FormValues): CalculatorValues['errors'] {
  try {
    validateYupSchema(form, formSchema, true);
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return yupToFormErrors<FormValues>(error).texts;
  }
}

function evaluateForm(form: FormValues): CalculatorValues {
  const solution = solveForm(form);
  return { form, solution, errors: solution === null ? findErrors(form) : undefined };
}

/** Holds the form above the screen's layout, so that a keystroke does not re-render the history. */
export function CalculatorProvider({ children }: { children: ReactNode }): ReactElement {
  const { loadedInputs, loadCount } = useAppSelector(selectCalculatorState);
  const [initialValues] = useState(() => createFormValues(loadedInputs));
  // Results are live, so the form is never submitted.
  const formik = useFormik({ initialValues, validateOnChange: false, onSubmit: () => {} });
  const form = formik.values;
  /** What was typed for the formulas that are not selected. */
  const inactiveForms = useRef<Partial<Record<FormulaId, FormValues>>>({});

  const updateForm = useLatestCallback<CalculatorControls['updateForm']>(update => {
    formik.setValues(update(form));
  });

  function replaceForm(nextForm: FormValues): void {
    inactiveForms.current[form.formulaId] = form;
    formik.setValues(nextForm);
  }

  const selectFormula = useLatestCallback((selectedId: FormulaId) => {
    if (selectedId !== form.formulaId) {
      replaceForm(
        inactiveForms.current[selectedId] ?? createEmptyForm(createExampleInputs(selectedId)),
      );
    }
  });

  const showLoadedInputs = useEffectEvent(() => replaceForm(createFormValues(loadedInputs)));
  useLayoutEffect(() => showLoadedInputs(), [loadCount]);

  const values = useMemo(() => evaluateForm(form), [form]);
  const { formulaId, solveFor, choices } = form;
  const controls = useMemo(
    () => ({ setting: { formulaId, solveFor, choices }, updateForm, selectFormula }),
    [formulaId, solveFor, choices, updateForm, selectFormula],
  );
  return (
    <ControlsContext value={controls}>
      <ValuesContext value={values}>{children}</ValuesContext>
    </ControlsContext>
  );
}

export function useCalculatorValues(): CalculatorValues {
  const values = useContext(ValuesContext);
  if (values === null) {
    throw new Error('useCalculatorValues requires a CalculatorProvider ancestor');
  }
  return values;
}

export function useCalculatorControls(): CalculatorControls {
  const controls = useContext(ControlsContext);
  if (controls === null) {
    throw new Error('useCalculatorControls requires a CalculatorProvider ancestor');
  }
  return controls;
}
