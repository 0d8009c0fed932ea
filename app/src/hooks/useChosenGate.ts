import { gateChosen } from '../redux/gate-slice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { useGetSchoolQuery } from '../services/schools/schools-api';

/** The gate that this phone stands at: the one last chosen, or the school's only one. */
export function useChosenGate() {
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector(state => state.gate.gateId);
  const school = useGetSchoolQuery();
  const gates = school.data?.gates ?? [];
  return {
    school,
    gates,
    gate: gates.length === 1 ? gates[0] : gates.find(({ id }) => id === chosenId),
    choose: (gateId: string) => void dispatch(gateChosen(gateId)),
  };
}
