import { useFormik, validateYupSchema, yupToFormErrors } from 'formik';
import {
  createContext,
  useDeferredValue,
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
import { useRequiredContext } from '../../component/hooks/useRequiredContext';
import { useAppSelector, useAppStore } from '../../store/hooks';
import {
  formEdited,
  selectCalculatorForm,
  selectCalculatorLoadCount,
} from '../../store/inputs/calculatorSlice';
import type { FormValues, ProblemSetting } from '../../types/calculator';
import type { Solution } from '../../types/solution';
import { formSchema } from '../../utils/formulas/form/formSchema';
import { solveForm } from '../../utils/formulas/form/readForm';
import { selectTypedUnits } from '../../utils/formulas/form/typedUnits';

/** Changes with every keystroke. */
export interface CalculatorValues {
  /** Has the units of `solution`. The fields have those of `CalculatorControls.setting`. */
  form: FormValues;
  /** Messages by variable ID. */
  errors?: Record<string, string | undefined>;
  /** Null while a field is empty or invalid. */
  solution: Solution | null;
}

/** Keeps its identity while the user types. */
interface CalculatorControls {
  setting: ProblemSetting;
  getForm(): FormValues;
  updateForm(update: (form: FormValues) => FormValues): void;
}

const ValuesContext = createContext<CalculatorValues | null>(null);
const DeferredValuesContext = createContext<CalculatorValues | null>(null);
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
  const errors = solution === null ? findErrors(form) : undefined;
  return { form: selectTypedUnits(form), solution, errors };
}

/** Holds the form above the screen's layout, so that a keystroke does not re-render the history. */
export function CalculatorProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const loadCount = useAppSelector(selectCalculatorLoadCount);
  const [initialValues] = useState(() => selectCalculatorForm(store.getState()));
  // Results are live, so the form is never submitted.
  const formik = useFormik({ initialValues, validateOnChange: false, onSubmit: () => {} });
  const form = formik.values;

  const getForm = useLatestCallback(() => form);
  const editedForm = useRef<FormValues>(null);
  const updateForm = useLatestCallback<CalculatorControls['updateForm']>(update => {
    editedForm.current = update(form);
    formik.setValues(editedForm.current);
  });

  // A dispatch runs every mounted selector, so an edit is stored after its keystroke's frame.
  const deferredForm = useDeferredValue(form);
  useLayoutEffect(() => {
    if (deferredForm === editedForm.current) {
      store.dispatch(formEdited(deferredForm));
    }
  }, [deferredForm, store]);

  const shownLoadCount = useRef(loadCount);
  const showLoadedForm = useEffectEvent(() => {
    if (shownLoadCount.current !== loadCount) {
      shownLoadCount.current = loadCount;
      formik.setValues(selectCalculatorForm(store.getState()));
    }
  });
  useLayoutEffect(() => showLoadedForm(), [loadCount]);

  const values = useMemo(() => evaluateForm(form), [form]);
  const deferredValues = useDeferredValue(values);
  const { formulaId, solveFor, choices } = form;
  const controls = useMemo(
    () => ({ setting: { formulaId, solveFor, choices }, getForm, updateForm }),
    [formulaId, solveFor, choices, getForm, updateForm],
  );
  return (
    <ControlsContext value={controls}>
      <ValuesContext value={values}>
        <DeferredValuesContext value={deferredValues}>{children}</DeferredValuesContext>
      </ValuesContext>
    </ControlsContext>
  );
}

export function useCalculatorValues(): CalculatorValues {
  return useRequiredContext(ValuesContext, 'CalculatorProvider');
}

/** Like `useCalculatorValues`, for a component that renders after a keystroke's frame. */
export function useDeferredCalculatorValues(): CalculatorValues {
  return useRequiredContext(DeferredValuesContext, 'CalculatorProvider');
}

export function useCalculatorControls(): CalculatorControls {
  return useRequiredContext(ControlsContext, 'CalculatorProvider');
}
