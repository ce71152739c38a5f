import { useState } from 'react';

const TYPE = 'application/x-task-id';
const BOX = { display: 'flex', flexDirection: 'column', flexGrow: 1, minWidth: 0 };

export const Draggable = ({ id, children }) => (
  <div draggable style={BOX} onDragStart={({ dataTransfer }) => dataTransfer.setData(TYPE, id)}>
    {children}
  </div>
);

/** Hands `onDrop` the id of a Draggable. `children(isOver)` draws the zone. */
export const DropZone = ({ onDrop, children }) => {
  const [isOver, setOver] = useState(false);
  const hover = (event) => {
    if (!event.dataTransfer.types.includes(TYPE)) return;
    event.preventDefault();
    setOver(true);
  };
  const drop = (event) => {
    event.preventDefault();
    setOver(false);
    onDrop(event.dataTransfer.getData(TYPE));
  };
  return (
    <div style={BOX} onDragEnter={hover} onDragOver={hover} onDragLeave={() => setOver(false)} onDrop={drop}>
      {children(isOver)}
    </div>
  );
};
