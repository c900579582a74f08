title: Holding the bow
durationMin: 10
steps:
  - title: Get the bow ready
    text: >-
      Turn the screw clockwise until a pencil would just fit between hair and stick at the middle.
      The stick must still curve toward the hair. Give the hair a few strokes of rosin, keep your
      fingers off it, and loosen it again when you finish.
    illustration: bowParts
  - title: Shape the hand
    text: >-
      Hold the stick in your left hand. Let your right hand hang loose and drape its fingers over
      the stick at the frog. The middle finger reaches the metal ring. Behind it, the tip of your
      bent thumb meets the stick just in front of the frog.
    illustration: bowHold
    selfCheck:
      - My thumb is gently bent, opposite my middle finger.
      - My little finger hangs over the stick instead of standing on top.
      - My fingers are rounded and slightly apart, with no squeezing.
  - title: Rest it on the string
    text: >-
      Set the hair on the D string near the frog, halfway between the fingerboard and the bridge.
      Let the string carry the bow. Draw your hand out to your right, a down-bow, and bring it back,
      an up-bow. Keep the bow parallel to the bridge.
    bow: { string: D, direction: both, section: lowerHalf }
  - title: Your first bowed notes
    text: >-
      Use one stroke for each note: out, back, out. A scratch means too much weight or too little
      movement. A whistle means the opposite. In the rest, lift your arm a little so that the hair
      meets the A string.
    example:
      abc: 'D, D, D, z | A, A, A, z |'
exercise:
  score: first-bows
  text: >-
    Stay in the half of the bow nearest your hand and change direction on each note. A small square
    above a note means out to your right, and a V means back. If your thumb tightens, put the bow
    down, shake out your hand and begin again. Playing should never hurt.
