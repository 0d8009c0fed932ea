import { useMe } from '../../hooks';
import { useGateList } from '../../hooks/useGateList';
import { useAppSelector } from '../../redux/hooks';

function Refresher() {
  useGateList();
  return null;
}

/** Keeps the offline list fresh on a guard's phone, and on that of an admin who works a gate. */
export function GateListTask() {
  const role = useMe().staff?.role;
  const worksAGate = useAppSelector(state => state.gate.gateId !== null);
  return role === 'security' || (role === 'admin' && worksAGate) ? <Refresher /> : null;
}
