title: Two notes in one bow
durationMin: 7
steps:
  - title: The slur
    text: >-
      A curved line joining different notes is a slur. Play everything under it in one stroke. Here
      D and A share a down-bow, then A and D share an up-bow.
    teaches: [slur]
    example:
      abc: '(vD, A,) (uA, D,) |'
  - title: Half a bow each
    text: >-
      Give the first note half of the bow. At the middle, roll onto the next string without slowing
      down, as though your hand were following the curve of the bridge.
    bow: { string: G, direction: down }
    example:
      abc: '(vG,,2 D,2) |'
  - title: Count the strokes
    text: How many bow strokes do these two bars take?
    example:
      abc: '(D, A,) (D, A,) | (D, G,,) D,2 |'
      description: Seven notes. Three pairs are each joined by a curve, and the last stands alone.
    question:
      choices: [Two, Four, Seven]
      answer: Four
      hint: Count one stroke for each slur, and one for any note outside a slur.
      explanation: Three slurs and one single note make down, up, down, up.
  - title: Join the sound
    text: >-
      Listen for one note handing over to the next with no gap. The microphone hears that the note
      changes, but not whether the bow kept its direction, so watch your hand.
    example:
      abc: '(C,, G,,) (D, A,) | (A, D,) G,,2 |'
    selfCheck:
      - My hand keeps travelling the same way through each slur.
      - The second note has as much bow as the first.
exercise:
  score: rocking-the-cradle
  text: >-
    Rock gently between the strings, two beats to every bow until the last note. The second note of
    a slur likes to arrive early, so wait for its click.
