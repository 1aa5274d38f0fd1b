import useLocalQuery from '../../hooks/useLocalQuery';
import MarkupConflictPanel from './MarkupConflictPanel';

/** One panel for each photo of a record whose edit or removal lost to another device's edit. */
const MarkupConflicts = ({ evidenceId, canEdit }) => {
  const { data: conflicts = [] } = useLocalQuery(
    (workspace) => workspace.conflicts.listPhotoConflicts(evidenceId),
    [evidenceId],
  );

  return conflicts.map((conflict) => (
    <MarkupConflictPanel key={conflict.current.id} conflict={conflict} canEdit={canEdit} />
  ));
};

export default MarkupConflicts;
