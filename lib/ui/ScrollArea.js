import {createContext, useState} from 'react';
import {ScrollView} from 'react-native';

/** Holds the scroll area around a control still, while that is dragged. */
export const HoldScrollContext = createContext(() => {});

/** A scroll view for forms and sliders. On iOS, a responder alone cannot stop one. */
const ScrollArea = (props) => {
  const [held, setHeld] = useState(false);
  return (
    <HoldScrollContext.Provider value={setHeld}>
      <ScrollView
        scrollEnabled={!held}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </HoldScrollContext.Provider>
  );
};

export default ScrollArea;
