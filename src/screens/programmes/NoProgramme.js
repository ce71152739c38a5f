import Unavailable from '../shared/Unavailable';

const REASON = { icon: 'repeat', title: 'This programme is no longer here', hint: 'Go back to see the others.' };

const NoProgramme = ({ onBack }) => <Unavailable title="Programme" reason={REASON} onBack={onBack} />;

export default NoProgramme;
