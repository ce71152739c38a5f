import { useState } from 'react';

const TYPE = 'application/x-task-id';
const BOX = { display: 'flex', flexDirection: 'column', flexGrow: 1, minWidth: 0 };
const CELL = { ...BOX, flexBasis: 0 };

export const Draggable = ({ id, children }) => (
  <div draggable style={BOX} onDragStart={({ dataTransfer }) => dataTransfer.setData(TYPE, id)}>
    {children}
  </div>
);

/** A grid's cell, which hands `onDrop` the id of a Draggable. `children(isOver)` draws what is in it. */
export const DropCell = ({ onDrop, children }) => {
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
    <div
      role="gridcell"
      style={CELL}
      onDragEnter={hover}
      onDragOver={hover}
      onDragLeave={() => setOver(false)}
      onDrop={drop}
    >
      {children(isOver)}
    </div>
  );
};
