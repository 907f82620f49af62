import type {ReactNode} from 'react';
import {canBeCancelled, vehicleRequestApi} from '../../../contract/vehicles.ts';
import {DecisionBar} from '../../components/approvals/decision-bar';
import {Overrule} from '../../components/approvals/overrule';
import {RequestDetail} from '../../components/approvals/request-detail';
import {useMyStep} from '../../components/approvals/use-my-step';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {VehicleFacts} from '../../components/vehicles/vehicle-facts';
import {useRead, useWrite} from '../../store/api';

export default function VehicleRequestDetail({id}: {id: string}): ReactNode {
  const read = useRead(vehicleRequestApi.get, {id});
  const [cancel] = useWrite(vehicleRequestApi.cancel);
  const stepId = useMyStep(read.data);
  return (
    <Screen read={read} footer={stepId && <DecisionBar stepId={stepId} />}>
      <Loaded read={read}>
        {request => (
          <RequestDetail
            request={request}
            cancellable={canBeCancelled(request, new Date())}
            cancel={cancel}
            more={
              <Overrule
                request={request}
                withdrawable={canBeCancelled(request, new Date())}
                cancel={cancel}
              />
            }>
            <VehicleFacts request={request} />
          </RequestDetail>
        )}
      </Loaded>
    </Screen>
  );
}
